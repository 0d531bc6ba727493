import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import { ROUTES } from '../../constants/routes';
import { listAssetIds } from '../../database/assets';
import { formatInteger } from '../../domain/money';
import { useBackPress } from '../../hooks/useBackPress';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useOpenForResult } from '../../hooks/useRouteResult';
import { ASSET_STATUS_OPTIONS, buildNoticeOptions } from '../pickers/options';
import { useAssetActions } from './useAssetActions';

/** filters has the list's filters and the selected assetIds, so an action never reaches an unlisted asset. */
const AssetSelectionBar = ({ filters, notices, onDone }) => {
  const assetIds = useDatabaseQuery(listAssetIds, filters);
  const openForResult = useOpenForResult();
  const { changeStatus, changeNotice, requestDeletion } = useAssetActions(
    assetIds,
    { onChanged: onDone, onDeleted: onDone },
  );
  const isEmpty = assetIds.length === 0;
  useBackPress(onDone, { isEnabled: useIsFocused() });

  const handleSetStatus = async () => {
    const status = await openForResult(ROUTES.optionSheet, {
      title: 'Set status',
      options: ASSET_STATUS_OPTIONS,
    });
    if (status) {
      await changeStatus(status);
    }
  };

  const handleLink = async () => {
    const noticeId = await openForResult(ROUTES.optionSheet, {
      title: 'Link to a notice',
      options: buildNoticeOptions(notices),
    });
    if (noticeId !== undefined) {
      await changeNotice(noticeId);
    }
  };

  return (
    <>
      <View style={styles.summary}>
        <AppText
          accessibilityLiveRegion="polite"
          variant="bodyStrong"
          style={styles.count}
        >
          {isEmpty
            ? 'Tap assets to select'
            : `${formatInteger(assetIds.length)} selected`}
        </AppText>
        <ActionButton isCompact variant="plain" label="Done" onPress={onDone} />
      </View>
      <ButtonRow>
        <ActionButton
          isCompact
          variant="tinted"
          label="Set status"
          isDisabled={isEmpty}
          onPress={handleSetStatus}
        />
        <ActionButton
          isCompact
          variant="tinted"
          label="Link notice"
          isDisabled={isEmpty}
          onPress={handleLink}
        />
        <ActionButton
          isCompact
          variant="dangerTinted"
          label="Delete"
          isDisabled={isEmpty}
          onPress={requestDeletion}
        />
      </ButtonRow>
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -6,
    paddingLeft: 4,
  },
  count: { flex: 1 },
});

export default AssetSelectionBar;
