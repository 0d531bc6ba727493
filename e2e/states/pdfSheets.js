import { relaunchWithRecords } from '../support/preview';
import {
  stubServiceError,
  stubServicePending,
  stubServiceResult,
} from '../support/services';
import { openNotice, pressButtons } from '../support/userSteps';
import { NOTICE, WAREHOUSE_NOTICE } from './records';

const LARGE_PHOTO_BYTES = 6000000;

export const PDF_SHEET_SEQUENCES = [
  {
    title: 'PDF sheets',
    scenario: 'pro',
    async visitStates(page, onState) {
      await openNotice(page, WAREHOUSE_NOTICE);
      await pressButtons(page, 'Checklist PDF');
      await onState('pdf-checklist-sheet', 'Create PDF');
      await pressButtons(page, 'Close', 'Generate evidence PDF');
      await onState('pdf-evidence-complete', 'Every asset has a cost');
      await stubServiceError(page, 'pdfRenderer.renderPdf');
      await pressButtons(page, 'Create PDF');
      await onState('pdf-evidence-error', "Couldn't create the PDF");
      await stubServicePending(page, 'pdfRenderer.renderPdf');
      await pressButtons(page, 'Retry');
      await onState('pdf-evidence-loading', 'Creating PDF');
    },
  },
  {
    title: 'evidence PDF with photos',
    scenario: 'pro',
    async visitStates(page, onState) {
      await pressButtons(page, 'Evidence PDF');
      await onState('pdf-evidence-photos', 'Include photos');
      await stubServiceResult(
        page,
        'fileSystem.getFileSize',
        LARGE_PHOTO_BYTES,
      );
      await pressButtons(page, 'Close', 'Evidence PDF');
      await onState('pdf-evidence-over-limit', 'Choose photos');
      await pressButtons(page, 'Choose photos');
      await onState('pdf-photo-choice-over-limit', 'Leave out');
      await page.getByRole('checkbox', { name: 'Air compressor' }).click();
      await onState('pdf-photo-choice', 'Use 3 photos');
    },
  },
  {
    title: 'evidence PDF of an empty notice',
    scenario: 'pro-empty',
    async visitStates(page, onState) {
      await relaunchWithRecords(page, { notices: [NOTICE] });
      await pressButtons(page, 'Evidence PDF');
      await onState('pdf-evidence-empty', 'Add your business details');
      await pressButtons(page, 'Add your business details');
      await onState('pdf-business-details-sheet', 'Save details');
    },
  },
];
