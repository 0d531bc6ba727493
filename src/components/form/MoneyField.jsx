import TextField from './TextField';

const MoneyField = fieldProps => (
  <TextField prefix="$" inputMode="decimal" {...fieldProps} />
);

export default MoneyField;
