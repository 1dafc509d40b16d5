import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useToast } from '../../components/common/ToastProvider';
import { spacing } from '../../theme/tokens';

const TOKENS_PAGE = 'supabase.com/dashboard/account/tokens';

const PERMISSIONS = [
  { name: 'Database', purpose: 'Required' },
  { name: 'Projects, Project Settings', purpose: 'List and status' },
  { name: 'API Keys, API Key Secrets', purpose: 'Storage' },
  { name: 'Usage Analytics', purpose: 'API requests' },
  { name: 'SQL Snippets', purpose: 'Query import' },
];

/** Where to create a token and what to allow it. */
export function TokenHelp() {
  const showToast = useToast();

  function openTokensPage() {
    Linking.openURL(`https://${TOKENS_PAGE}`).catch(() =>
      showToast(`Open ${TOKENS_PAGE} in a browser.`, { isError: true }),
    );
  }

  return (
    <>
      <SectionLabel>Need a token?</SectionLabel>
      <ListGroup>
        <ListRow
          role="link"
          title="Create one on Supabase"
          subtitle="Account › Access Tokens"
          icon="key-outline"
          trailing={<Icon name="open-in-new" size={18} color="secondaryText" />}
          onPress={openTokensPage}
        />
      </ListGroup>
      <Card style={styles.permissions}>
        <AppText variant="bodyMedium">Give it Read permission for</AppText>
        {PERMISSIONS.map(({ name, purpose }) => (
          <View key={name} accessible style={styles.permission}>
            <Icon name="check" size={16} color="accent" />
            <AppText variant="captionMedium" style={styles.permissionName}>
              {name}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {purpose}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" color="secondaryText">
          Choose Read-write for Database only if you want to change data or cancel queries from your phone.
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  permissions: { gap: 10 },
  permission: { flexDirection: 'row', gap: spacing.sm },
  permissionName: { flex: 1 },
});
