import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoiceField from '../../components/form/ChoiceField';
import DateField from '../../components/form/DateField';
import FieldRow from '../../components/form/FieldRow';
import MoneyField from '../../components/form/MoneyField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { ROUTES } from '../../constants/routes';
import { toOptionalInteger } from '../../domain/fieldRules';
import { ASSET_STATUS_LABELS, CATEGORY_LABELS } from '../../domain/labels';
import { formatLinkedNoticeName } from '../../domain/noticeLabels';
import { useOpenForResult } from '../../hooks/useRouteResult';
import PhotoField from '../photos/PhotoField';
import { buildNoticeOptions } from '../pickers/options';
import LocationSuggestions from './LocationSuggestions';

const AssetFields = ({ form, assetId, notices }) => {
  const openForResult = useOpenForResult();
  const { status, location, noticeId, quantity } = form.values;

  const pickNotice = () =>
    openForResult(ROUTES.optionSheet, {
      title: 'Link to a notice',
      options: buildNoticeOptions(notices),
      selectedValue: noticeId,
    });

  return (
    <>
      <Card>
        <TextField
          form={form}
          name="name"
          label="Name"
          autoFocus={!assetId}
          nextFieldName="acquisitionYear"
        />
        <FieldRow>
          <TextField
            form={form}
            name="acquisitionYear"
            label="Year acquired"
            isOptional
            inputMode="numeric"
            nextFieldName="originalCost"
          />
          <MoneyField
            form={form}
            name="originalCost"
            label="Original cost"
            isOptional
          />
        </FieldRow>
        <ChoiceField
          form={form}
          name="category"
          label="Category"
          labelsByValue={CATEGORY_LABELS}
        />
        <ChoiceField
          form={form}
          name="status"
          label="Status"
          labelsByValue={ASSET_STATUS_LABELS}
        />
        {status === 'disposed_ghost' && (
          <DateField
            form={form}
            name="disposalDate"
            label="Disposal date"
            isOptional
          />
        )}
        <SelectField
          form={form}
          name="noticeId"
          label="Notice"
          valueText={formatLinkedNoticeName(noticeId, notices)}
          pickValue={pickNotice}
        />
      </Card>
      <Card>
        <TextField
          form={form}
          name="location"
          label="Location"
          isOptional
          nextFieldName="tag"
        />
        <LocationSuggestions
          text={location}
          onSelect={suggestion => form.setValue('location', suggestion)}
        />
        <FieldRow>
          <TextField
            form={form}
            name="tag"
            label="Serial/tag"
            isOptional
            autoCapitalize="characters"
            autoCorrect={false}
            nextFieldName="quantity"
          />
          <TextField
            form={form}
            name="quantity"
            label="Quantity"
            isOptional
            inputMode="numeric"
            nextFieldName="notes"
          />
        </FieldRow>
        {toOptionalInteger(quantity) > 1 && (
          <AppText variant="caption" color="textSecondary">
            Original cost is the total for all of them, not the price of one.
          </AppText>
        )}
        <TextField
          form={form}
          name="notes"
          label="Notes"
          isOptional
          multiline
        />
        <PhotoField form={form} assetId={assetId} assetStatus={status} />
      </Card>
    </>
  );
};

export default AssetFields;
