import { TODAY } from '../support/preview';
import { callService, stubServiceError } from '../support/services';
import {
  chooseOption,
  dismissToast,
  fillFields,
  openNotice,
  openTab,
  pressButtons,
} from '../support/userSteps';
import { CLOSED_NOTICE, FILED_NOTICE, OPEN_NOTICE } from './records';

export const NOTICE_SEQUENCES = [
  {
    title: 'notice form',
    scenario: 'pro-empty',
    async visitStates(page, onState) {
      await openTab(page, 'Notices');
      await onState('notice-list-empty', 'No notices yet');
      await pressButtons(page, 'Add notice');
      await onState('notice-form-empty', 'Tax year', { isLong: true });
      await fillFields(page, { 'Tax year': '27' });
      await pressButtons(page, 'Save notice');
      await onState('notice-form-errors', page.getByRole('alert'));
      await fillFields(page, {
        'Tax year': '2027',
        'Assessed value': '96,000',
        'Field office': 'Travis Central Appraisal',
        'Notice date': '2027-04-15',
        'Appeal deadline': '2027-03-17',
      });
      await pressButtons(page, 'Save notice');
      await onState(
        'notice-form-reversed-dates',
        'Deadline is before notice date',
      );
      await pressButtons(page, 'Close');
      await onState('notice-form-discard-dialog', 'Discard your changes?');
      await pressButtons(
        page,
        'Keep editing',
        'Clear notice date',
        'Save notice',
      );
      await onState('notice-list-one-saved', '$96,000');
      await dismissToast(page);
      await openNotice(page, '$96,000');
      await onState('notice-detail-passed', 'Deadline passed', {
        isLong: true,
      });
      await pressButtons(page, 'Edit notice');
      await fillFields(page, { 'Appeal deadline': TODAY });
      await stubServiceError(page, 'database.execute');
      await pressButtons(page, 'Save notice');
      await onState('notice-form-save-error', "Couldn't save");
    },
  },
  {
    title: 'open notice',
    scenario: 'pro',
    async visitStates(page, onState) {
      await openTab(page, 'Notices');
      await onState('notice-list-many', CLOSED_NOTICE, { isLong: true });
      await openNotice(page, OPEN_NOTICE);
      await onState('notice-detail-paid', 'Appeal deadline', { isLong: true });
      await pressButtons(page, 'Delete notice');
      await onState('notice-delete-dialog', 'Delete the 2027 notice?');
      await pressButtons(page, 'Cancel', 'Start next year');
      await onState('notice-form-next-year', 'will be copied', {
        isLong: true,
      });
    },
  },
  {
    title: 'filed, closed and deleted notices',
    scenario: 'pro',
    async visitStates(page, onState) {
      await openNotice(page, FILED_NOTICE);
      await onState('notice-detail-filed', 'This only updates your record');
      await pressButtons(page, /^Hearing,/);
      await onState('notice-hearing-sheet', 'Save dates');
      await pressButtons(page, 'Close', 'Back');
      await openNotice(page, CLOSED_NOTICE);
      await onState('notice-detail-closed', 'Your records stay');
      await pressButtons(page, 'Start next year');
      await onState('notice-form-next-year-exists', 'already has a 2026');
      await pressButtons(page, 'Close');
      await callService(page, 'notifications.emitPress', 'deleted-notice');
      await onState('notice-detail-deleted', 'This notice was deleted');
    },
  },
  {
    title: 'notice on the free tier',
    scenario: 'free',
    async visitStates(page, onState) {
      await openNotice(page, 'Fulton County');
      await onState('notice-detail-free', 'Appeal deadline', { isLong: true });
      await stubServiceError(page, 'database.execute');
      await chooseOption(page, 'Filed');
      await onState('notice-change-error-dialog', "Couldn't make that change");
    },
  },
];
