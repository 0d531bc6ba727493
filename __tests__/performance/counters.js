import { screen } from '@testing-library/react-native';

/** Returns [{ sql, params, rowCount }] for the statements that runSteps causes. */
export async function recordStatements(database, runSteps) {
  const executeSpy = jest.spyOn(database, 'execute');
  await runSteps();
  const statements = executeSpy.mock.calls.map(([sql, params], index) => ({
    sql,
    params,
    rowCount: executeSpy.mock.results[index].value.length,
  }));
  executeSpy.mockRestore();
  return statements;
}

/** Includes the screens that are covered. */
export function countMountedViews() {
  return screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
    .length;
}
