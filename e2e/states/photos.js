import { callService, stubServiceError } from '../support/services';
import { openAsset, openTab, pressButtons } from '../support/userSteps';

export const PHOTO_SEQUENCES = [
  {
    title: 'new photo',
    scenario: 'pro',
    async visitStates(page, onState) {
      await openAsset(page, 'Drill press');
      await pressButtons(page, 'Add photo');
      await onState('photo-source-sheet', 'Take photo');
      await callService(page, 'imagePicker.setStatus', 'denied');
      await pressButtons(page, 'Take photo');
      await onState('photo-camera-denied', 'Camera access is off');
      await pressButtons(page, 'Choose from library');
      await onState('photo-library-denied', 'Photo access is off');
      await callService(page, 'imagePicker.setStatus', 'unavailable');
      await pressButtons(page, 'Take photo');
      await onState('photo-no-camera', 'No camera found');
      await callService(page, 'imagePicker.setStatus', 'failed');
      await pressButtons(page, 'Choose from library');
      await onState('photo-read-error', "Couldn't read that photo");
      await callService(page, 'imagePicker.setStatus', 'picked');
      await pressButtons(page, 'Take photo');
      await onState('photo-details-sheet', 'Describe the photo');
    },
  },
  {
    title: 'photo in a form',
    scenario: 'pro-empty',
    async visitStates(page, onState) {
      await openTab(page, 'Assets');
      await pressButtons(page, 'Add asset', 'Add photo', 'Take photo');
      await pressButtons(page, 'Save photo', /^Photo 1/);
      await onState('photo-draft-sheet', 'Remove photo');
      await stubServiceError(page, 'fileSystem.copyFile');
      await pressButtons(page, 'Remove photo', 'Add photo', 'Take photo');
      await onState('photo-storage-error', "Couldn't store the photo");
    },
  },
  {
    title: 'photo viewer',
    scenario: 'pro',
    async visitStates(page, onState) {
      await openAsset(page, 'Bench lathe');
      await pressButtons(page, 'View photos');
      await onState('photo-viewer', 'Photo 1 of 2');
      await pressButtons(page, 'Edit photo');
      await onState('photo-edit-sheet', 'Save photo');
      await pressButtons(page, 'Close', 'Delete photo');
      await onState('photo-delete-dialog', 'Delete this photo?');
    },
  },
  {
    title: 'missing photo files',
    scenario: 'pro',
    async visitStates(page, onState) {
      await callService(page, 'fileSystem.deletePath', '/documents/photos');
      await openAsset(page, 'Bench lathe');
      await onState('photo-missing-detail', 'not on this phone', {
        isLong: true,
      });
      await pressButtons(page, 'View photos');
      await onState('photo-missing-viewer', 'Photo 1 of 2');
    },
  },
];
