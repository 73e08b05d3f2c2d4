import { Fragment } from 'react';
import { Divider } from 'react-native-paper';
import { useMembership, useWords } from '../../hooks/common';
import { Button, TitledPanel } from '../common';
import { DateField, TextField } from '../fields';

export function PayFields({ form, onAdd, onRemove }) {
  const { t } = useWords();
  const { currency } = useMembership().company;
  const { pay } = form.values;
  const amount = (index, name) => ({
    kind: 'decimal',
    unit: currency,
    ...form.field(`pay[${index}].${name}`),
  });

  return (
    <TitledPanel icon="wallet" {...t('staff.pay', { returnObjects: true })}>
      {pay.map((_, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          {pay.length > 1 && (
            <DateField
              label={t('staff.payFrom')}
              {...form.field(`pay[${index}].from`)}
              error={form.field(`pay[${index}].from`).error ?? form.field('pay').error}
            />
          )}
          <TextField label={t('staff.hourlyRate')} {...amount(index, 'hourly_rate')} />
          <TextField
            optional
            label={t('staff.baseSalary')}
            hint={t('staff.baseSalaryHint')}
            {...amount(index, 'base_salary')}
          />
          {pay.length > 1 && (
            <Button
              kind="plain"
              icon="trash"
              label={t('staff.removePay')}
              onPress={() => onRemove(index)}
            />
          )}
        </Fragment>
      ))}
      <Button icon="add" label={t('staff.addPay')} onPress={onAdd} />
    </TitledPanel>
  );
}
