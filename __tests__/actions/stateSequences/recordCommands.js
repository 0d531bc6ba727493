import {
  createAsset,
  deleteAssets,
  linkAssets,
} from '../../../src/actions/assets';
import { createFlag } from '../../../src/actions/flags';
import {
  createNotice,
  deleteNotice,
  editNotice,
  setNoticeStatus,
} from '../../../src/actions/notices';
import {
  addPhoto,
  deletePhoto,
  pickDraftPhoto,
} from '../../../src/actions/photos';
import { addDays } from '../../../src/domain/calendarDate';
import { toAssetFormValues } from '../../../src/domain/schemas/asset';
import { toFlagFormValues } from '../../../src/domain/schemas/flag';
import { toNoticeFormValues } from '../../../src/domain/schemas/notice';
import { buildAsset, buildFlag, buildNotice } from '../../support/records';

// Each command calls an action and then applies the same change to model, the
// expected rows. An action that throws therefore leaves model unchanged.

function buildDates({ store }, dayCount) {
  const appealDeadline = addDays(store.getState().today, dayCount);
  return { appealDeadline, noticeDate: addDays(appealDeadline, -45) };
}

function setAssetNotice(model, asset, noticeId) {
  const assetFlags = model.flags.filter(({ assetId }) => assetId === asset.id);
  for (const record of [asset, ...assetFlags]) {
    record.noticeId = noticeId;
  }
}

function addFlag({ context, model }, links) {
  createFlag(context, toFlagFormValues(buildFlag(links)));
  model.flags.push(links);
}

/** notice, asset and photo are records of model, or undefined when it has none. */
export const RECORD_COMMANDS = {
  createNotice({ context, model }, { dayCount }) {
    const dates = buildDates(context, dayCount);
    const id = createNotice(context, toNoticeFormValues(buildNotice(dates)));
    model.notices.push({ id, status: 'open', ...dates });
  },

  changeDeadline({ context }, { notice, dayCount }) {
    if (notice) {
      const dates = buildDates(context, dayCount);
      editNotice(context, notice.id, toNoticeFormValues(buildNotice(dates)));
      Object.assign(notice, dates);
    }
  },

  toggleNoticeStatus({ context }, { notice }) {
    if (notice) {
      const status = notice.status === 'open' ? 'filed' : 'open';
      setNoticeStatus(context, notice.id, status);
      notice.status = status;
    }
  },

  deleteNotice({ context, model }, { notice }) {
    if (notice) {
      deleteNotice(context, notice.id);
      model.notices = model.notices.filter(({ id }) => id !== notice.id);
      model.flags = model.flags.filter(flag => flag.noticeId !== notice.id);
      model.assets
        .filter(asset => asset.noticeId === notice.id)
        .forEach(asset => setAssetNotice(model, asset, null));
    }
  },

  createAsset({ context, model }, { notice }) {
    const noticeId = notice?.id ?? null;
    const id = createAsset(
      context,
      toAssetFormValues(buildAsset({ noticeId })),
    );
    model.assets.push({ id, noticeId });
  },

  toggleAssetLink({ context, model }, { asset, notice }) {
    if (asset && notice) {
      const noticeId = asset.noticeId === notice.id ? null : notice.id;
      linkAssets(context, [asset.id], noticeId);
      setAssetNotice(model, asset, noticeId);
    }
  },

  deleteAsset({ context, model }, { asset }) {
    if (asset) {
      deleteAssets(context, [asset.id]);
      model.assets = model.assets.filter(({ id }) => id !== asset.id);
      model.flags = model.flags.filter(flag => flag.assetId !== asset.id);
      model.photos = model.photos.filter(photo => photo.assetId !== asset.id);
    }
  },

  flagNotice(app, { notice }) {
    if (notice) {
      addFlag(app, { noticeId: notice.id, assetId: null });
    }
  },

  flagAsset(app, { asset }) {
    if (asset) {
      addFlag(app, { noticeId: asset.noticeId, assetId: asset.id });
    }
  },

  async addPhoto({ context, model }, { asset }) {
    const { draftPhoto } = await pickDraftPhoto(context, 'camera');
    if (asset && draftPhoto) {
      addPhoto(context, asset.id, { ...draftPhoto, purpose: 'ghost' });
      model.photos.push({ ...draftPhoto, assetId: asset.id });
    }
  },

  deletePhoto({ context, model }, { photo }) {
    if (photo) {
      deletePhoto(context, photo);
      model.photos = model.photos.filter(({ id }) => id !== photo.id);
    }
  },
};
