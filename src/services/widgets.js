import { NativeModules } from 'react-native';

async function writeTimeline(timeline) {
  const { AppealBinderDevice } = NativeModules;
  await AppealBinderDevice.writeWidgetTimeline(JSON.stringify(timeline));
  await AppealBinderDevice.reloadWidgets();
}

export const widgets = { writeTimeline };
