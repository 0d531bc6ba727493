import { useRef, useState } from 'react';

/** runTask(taskName, task) ignores a call while another task is running. */
export function useExclusiveTask() {
  const [runningTaskName, setRunningTaskName] = useState(null);
  // A ref, because a second tap can arrive before React renders the first.
  const isRunningRef = useRef(false);

  const runTask = async (taskName, task) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningTaskName(taskName);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setRunningTaskName(null);
    }
  };

  return { runningTaskName, runTask };
}
