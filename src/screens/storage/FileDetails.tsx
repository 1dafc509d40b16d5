import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { useCopyText } from '../../components/common/useCopyText';
import { getMimeType } from '../../domain/buckets/fileTypes';
import { useActiveConnection } from '../../hooks/useConnections';
import { getPublicUrl } from '../../networking/storageObjects';
import { spacing } from '../../theme/tokens';
import type { Bucket, StorageFile } from '../../types/storage';
import { formatPlural } from '../../utils/formatNumber';

export function FileDetails({ bucket, file }: { bucket: Bucket; file: StorageFile }) {
  const { apiUrl } = useActiveConnection();
  const copyText = useCopyText();
  const details = {
    Path: file.key,
    Bucket: bucket.name,
    Type: file.contentType ?? getMimeType(file),
    Size: file.sizeBytes === null ? 'Unknown' : formatPlural(file.sizeBytes, 'byte'),
    Modified: file.modifiedAt === null ? 'Unknown' : dayjs(file.modifiedAt).format('D MMM YYYY, HH:mm:ss'),
  };

  function renderCopyButton(label: string, icon: 'content-copy' | 'link-variant', text: string) {
    return (
      <Button
        variant="outlined"
        isCompact
        label={label}
        icon={icon}
        onPress={() => copyText(text)}
        style={styles.button}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {Object.entries(details).map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <AppText color="secondaryText">{label}</AppText>
            <AppText variant="mono" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </ListGroup>
      <View style={styles.buttons}>
        {renderCopyButton('Copy path', 'content-copy', file.key)}
        {bucket.isPublic &&
          renderCopyButton(
            'Copy public link',
            'link-variant',
            getPublicUrl(apiUrl, { bucketId: bucket.id, key: file.key }),
          )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { flex: 1, textAlign: 'right' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
