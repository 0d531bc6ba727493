import Card from '../../components/Card';
import DateField from '../../components/form/DateField';
import FieldRow from '../../components/form/FieldRow';
import MoneyField from '../../components/form/MoneyField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { ROUTES } from '../../constants/routes';
import { getStateReference } from '../../domain/stateReferences';
import { useOpenForResult } from '../../hooks/useRouteResult';
import DeadlineHints from './DeadlineHints';

const NoticeFields = ({ form }) => {
  const openForResult = useOpenForResult();
  const { stateCode, appealDeadline } = form.values;
  const stateReference = getStateReference(stateCode);

  return (
    <>
      <Card>
        <FieldRow minWidths={[112, 172]}>
          <TextField
            form={form}
            name="taxYear"
            label="Tax year"
            inputMode="numeric"
            nextFieldName="assessedValue"
          />
          <MoneyField
            form={form}
            name="assessedValue"
            label="Assessed value"
            nextFieldName="marketValue"
          />
        </FieldRow>
        <MoneyField
          form={form}
          name="marketValue"
          label="Market value"
          isOptional
          placeholder="If the notice prints one"
          nextFieldName="fieldOffice"
        />
        <TextField
          form={form}
          name="fieldOffice"
          label="Field office"
          placeholder="As printed on the notice"
          autoCapitalize="words"
          nextFieldName="accountNumber"
        />
        <TextField
          form={form}
          name="accountNumber"
          label="Account number"
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <SelectField
          form={form}
          name="stateCode"
          label="State"
          valueText={stateReference.name}
          pickValue={() =>
            openForResult(ROUTES.statePickerSheet, { selectedCode: stateCode })
          }
        />
      </Card>
      <Card>
        <DateField
          form={form}
          name="noticeDate"
          label="Notice date"
          isOptional
        />
        <DateField form={form} name="appealDeadline" label="Appeal deadline" />
        <DeadlineHints
          appealDeadline={
            form.getError('appealDeadline') ? null : appealDeadline
          }
          stateReference={stateReference}
        />
      </Card>
      <Card>
        <TextField
          form={form}
          name="notes"
          label="Notes"
          isOptional
          multiline
        />
      </Card>
    </>
  );
};

export default NoticeFields;
