import { LanguageChoice } from '../../components/account/LanguageChoice';
import { PrivacySection } from '../../components/account/PrivacySection';
import { Button, Row, RowPanel, Section, Text, TitledPanel } from '../../components/common';
import { SegmentsField } from '../../components/fields';
import { Screen } from '../../components/layout';
import { PersonPanel } from '../../components/staff/PersonPanel';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useMembership, usePreferences, useWords } from '../../hooks/common';
import { useProfile } from '../../hooks/staff/useProfile';

export function Profile() {
  const { t, options } = useWords();
  const { me } = useMembership();
  const { binding, version } = useProfile();
  const { appearance, choose } = usePreferences();
  return (
    <Screen>
      <PersonPanel member={me} />
      <Section title={t('profile.device')}>
        <RowPanel>
          <Row
            icon="phone-portrait"
            tone={binding === 'elsewhere' ? 'warning' : 'accent'}
            title={t(`profile.bindings.${binding}.title`)}
            detail={t(`profile.bindings.${binding}.detail`, {
              name: me.bound_device_name ?? t('profile.unnamedDevice'),
            })}
          />
        </RowPanel>
        <TitledPanel icon="options" tone="accent" title={t('profile.preferences')}>
          <SegmentsField
            label={t('profile.appearance')}
            options={options('profile.appearances')}
            value={appearance}
            onChange={(value) => choose({ appearance: value })}
          />
          <LanguageChoice />
        </TitledPanel>
      </Section>
      <PrivacySection />
      <Button icon="log-out" {...useSignOut()} />
      <Text type="small" color="muted" align="center">
        {t('profile.version', { version })}
      </Text>
    </Screen>
  );
}
