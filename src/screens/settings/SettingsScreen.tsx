import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/common/AppText';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen, ScreenScrollView } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ConnectionList } from '../../components/connections/ConnectionList';
import { ProjectHeader } from '../../components/connections/ProjectHeader';
import { APP_VERSION } from '../../domain/settings/appVersion';
import { usePreference } from '../../hooks/usePreferences';
import { ClearCacheRow } from './ClearCacheRow';
import { SubscriptionCard } from './SubscriptionCard';
import { WidgetsRow } from './WidgetsRow';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const [appearance, setAppearance] = usePreference('appearance');

  return (
    <Screen>
      <ProjectHeader title="Settings" />
      <ScreenScrollView>
        <SubscriptionCard />

        <SectionLabel>Projects</SectionLabel>
        <ConnectionList />

        <SectionLabel>Appearance</SectionLabel>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />

        <SectionLabel>On this phone</SectionLabel>
        <ListGroup>
          <WidgetsRow />
          <ClearCacheRow />
          <ListRow
            icon="shield-lock-outline"
            title="No data collected"
            subtitle="Rowlight has no account, analytics or server. It talks only to Supabase and your app store."
            subtitleLineCount={0}
          />
        </ListGroup>

        <SectionLabel>About</SectionLabel>
        <ListGroup>
          <ListRow
            title="Privacy policy"
            hasChevron
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <ListRow
            title="Terms of use"
            hasChevron
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <ListRow title="Licences" hasChevron onPress={() => navigation.navigate('Licences')} />
          <ListRow title="Version" trailing={<AppText color="secondaryText">{APP_VERSION}</AppText>} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
