import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ConnectionBanner } from '../../components/connections/ConnectionBanner';
import { useIsFeatureLocked } from '../../hooks/useEntitlement';
import { spacing } from '../../theme/tokens';
import type { RootScreenProps } from '../../types/routes/root';
import { EditorHeader } from './EditorHeader';
import { KeyRow } from './KeyRow';
import { ResultPanel } from './ResultPanel';
import { SqlInput } from './SqlInput';
import { useQueryEditor } from './useQueryEditor';
import { useSqlEditing } from './useSqlEditing';

/** The share of the window that long SQL may take while a result is on show. */
const SQL_HEIGHT_RATIO = 0.25;

export function QueryEditorScreen({ route }: RootScreenProps<'QueryEditor'>) {
  const editor = useQueryEditor(route.params);
  const { form, outcome, pendingRun } = editor;
  const editing = useSqlEditing(form.values.sql, sql => form.changeField('sql', sql));
  const isLocked = useIsFeatureLocked('runQuery');
  const { height: windowHeight } = useWindowDimensions();
  const isShowingResult = !editing.isEditing && (outcome !== null || pendingRun !== null);

  return (
    <Screen>
      <EditorHeader editor={editor} onNameFocus={editing.hideKeyRow} />
      <View style={styles.body}>
        <ConnectionBanner />
        <SqlInput
          {...editing.inputProps}
          error={form.sqlError}
          maxHeight={isShowingResult ? windowHeight * SQL_HEIGHT_RATIO : undefined}
        />
        <View style={styles.buttons}>
          <Button variant="outlined" label="Save" onPress={editor.saveQuery} style={styles.saveButton} />
          <Button
            label="Run"
            icon={isLocked ? 'lock-outline' : 'play'}
            disabled={!editor.canRun}
            onPress={() => {
              editing.stopEditing();
              void editor.runQuery();
            }}
            style={styles.runButton}
          />
        </View>
        <ResultPanel editor={editor} onGoToOffset={editing.moveCaret} />
      </View>
      {editing.isEditing && <KeyRow onInsert={editing.insertText} onHideKeyboard={editing.stopEditing} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  saveButton: { flex: 1 },
  runButton: { flex: 2 },
});
