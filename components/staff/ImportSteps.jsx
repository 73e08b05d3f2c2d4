import { countBy } from 'es-toolkit';
import { useState } from 'react';
import { useGo, useWords } from '../../hooks/common';
import { useImportForm } from '../../hooks/manager/useStaffImport';
import { dotted } from '../../utils/formats';
import {
  Button,
  Figures,
  MessagePanel,
  Panel,
  Pills,
  Progress,
  Row,
  RowPanel,
  Section,
  TitledPanel,
} from '../common';
import { DateField, SelectField, Submit, SwitchField } from '../fields';
import { InviteButton } from './InviteButton';

const PAGE = 50;

function LineProblems({ problems }) {
  const { t } = useWords();
  const [shown, setShown] = useState(PAGE);
  if (problems.length === 0) return null;
  return (
    <Section title={t('staffImport.leftOut', { count: problems.length })}>
      <RowPanel>
        {problems.slice(0, shown).map(({ line, message }) => (
          <Row
            key={line}
            icon="alert-circle"
            tone="error"
            title={t('staffImport.line', { line })}
            detail={message}
          />
        ))}
        {problems.length > shown && (
          <Button
            kind="plain"
            label={t('common.showMore')}
            onPress={() => setShown(shown + PAGE)}
          />
        )}
      </RowPanel>
    </Section>
  );
}

function Columns({ columns, onAssign }) {
  const { t, options } = useWords();
  const [isOpen, setIsOpen] = useState(!columns.some(({ field }) => field?.includes('email')));
  const fields = options('staffImport.fields');
  const headingOf = ({ heading }, index) =>
    heading || t('staffImport.column', { number: index + 1 });
  const matches = columns.map(
    (column, index) =>
      column.field && {
        label: `${headingOf(column, index)} → ${t(`staffImport.fields.${column.field}`)}`,
      },
  );
  return (
    <TitledPanel icon="git-compare" title={t('staffImport.columns')}>
      {!isOpen && <Pills pills={matches} />}
      {!isOpen && <Button label={t('staffImport.changeColumns')} onPress={() => setIsOpen(true)} />}
      {isOpen &&
        columns.map((column, index) => (
          <SelectField
            key={index}
            label={headingOf(column, index)}
            hint={String(column.example)}
            options={fields}
            none={t('staffImport.ignore')}
            value={column.field}
            onChange={(field) => onAssign(index, field || null)}
          />
        ))}
    </TitledPanel>
  );
}

/** The first people as they were read, so that a wrong column shows before the import. */
function Sample({ rows }) {
  const { t, format } = useWords();
  return (
    <RowPanel>
      {rows
        .slice(0, 3)
        .map(({ name, email, role, branch, joined, hourly_rate: rate, base_salary: salary }) => (
          <Row
            key={email}
            person={name}
            title={name}
            detail={dotted(
              email,
              role && t(`staff.roles.${role}`),
              branch,
              rate && format.money(rate),
              salary && format.money(salary),
              joined && format.date(joined, 'full'),
            )}
          />
        ))}
    </RowPanel>
  );
}

function Outcome({ results, members }) {
  const { t } = useWords();
  const go = useGo();
  const {
    added = 0,
    updated = 0,
    unchanged = 0,
    ...refused
  } = countBy(results, ({ outcome }) => outcome);
  const problems = results
    .filter(({ outcome }) => outcome in refused)
    .map(({ line, outcome }) => ({ line, message: t(`refusals.${outcome}`) }));
  const ids = new Set(results.map(({ id }) => id));
  return (
    <>
      <MessagePanel
        icon="checkmark-circle"
        tone="success"
        title={t('staffImport.outcome', { added, updated, unchanged })}
        message={t('staffImport.inviteLater')}
      >
        <InviteButton members={members.filter(({ id }) => ids.has(id))} />
        <Button kind="filled" label={t('common.done')} onPress={go.back} />
      </MessagePanel>
      <LineProblems problems={problems} />
    </>
  );
}

export function ImportSteps({ file: { list, assign, choose }, members }) {
  const { t, format } = useWords();
  const { rows, problems } = list;
  const { form, plan, results, progress } = useImportForm(rows, members);
  if (results) return <Outcome results={results} members={members} />;

  const counts = { fresh: rows.length - plan.known, known: plan.known, problems: problems.length };
  return (
    <>
      <TitledPanel icon="document-text" tone="accent" title={list.file.name}>
        <Figures
          figures={Object.entries(counts).map(([name, count]) => ({
            label: t(`staffImport.counts.${name}`),
            value: format.number(count),
          }))}
        />
        <Button label={t('staffImport.chooseAnother')} disabled={form.busy} {...choose} />
      </TitledPanel>
      <Columns columns={list.columns} onAssign={assign} />
      <Sample rows={rows} />
      {plan.newBranches.length + plan.payChanges > 0 && (
        <Panel>
          {plan.newBranches.length > 0 && (
            <SwitchField
              label={t('staffImport.addBranches', { count: plan.newBranches.length })}
              hint={plan.newBranches.join(', ')}
              {...form.field('add_branches')}
            />
          )}
          {plan.payChanges > 0 && (
            <DateField
              label={t('staffImport.payFrom')}
              hint={t('staffImport.payChanges', { count: plan.payChanges })}
              {...form.field('pay_from')}
            />
          )}
        </Panel>
      )}
      <Progress progress={progress} />
      <Submit
        form={form}
        label={t('staffImport.import', { count: rows.length })}
        disabled={rows.length === 0 || choose.busy}
      />
      <LineProblems problems={problems} />
    </>
  );
}
