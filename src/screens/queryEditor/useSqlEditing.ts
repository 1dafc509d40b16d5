import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';
import { insertKey, type SqlEdit, type TextSelection } from '../../domain/queries/keyInsertion';
import { straightenTypedPunctuation } from '../../domain/queries/smartPunctuation';

/** Connects the SQL input with the key row: the caret, insertions, and whether the row is shown. */
export function useSqlEditing(sql: string, onChangeSql: (sql: string) => void) {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const selectionRef = useRef<TextSelection>({ start: sql.length, end: sql.length });
  // Set only until the input reports back: a selection that stays controlled fights fast typing on Android.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();
  const [isEditing, setIsEditing] = useState(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      setIsEditing(false);
      // Android's back button hides the keyboard but keeps the focus, so the next tap would report no onFocus.
      if (Platform.OS === 'android') {
        inputRef.current?.blur();
      }
    });
    return () => subscription.remove();
  }, []);

  function moveCaret(caretIndex: number): void {
    selectionRef.current = { start: caretIndex, end: caretIndex };
    setRequestedSelection(selectionRef.current);
    inputRef.current?.focus();
  }

  function applyEdit(edit: SqlEdit): void {
    onChangeSql(edit.sql);
    moveCaret(edit.caretIndex);
  }

  function handleChangeText(text: string): void {
    const correction = straightenTypedPunctuation(sql, text);
    if (correction) {
      applyEdit(correction);
    } else {
      onChangeSql(text);
      setRequestedSelection(undefined);
    }
  }

  function handleSelectionChange(selection: TextSelection): void {
    selectionRef.current = selection;
    setRequestedSelection(undefined);
  }

  function stopEditing(): void {
    Keyboard.dismiss();
    setIsEditing(false);
  }

  return {
    inputProps: {
      ref: inputRef,
      sql,
      selection: requestedSelection,
      onChangeText: handleChangeText,
      onSelectionChange: handleSelectionChange,
      onFocus: () => setIsEditing(true),
    },
    isEditing,
    moveCaret,
    insertText: (keyText: string) => applyEdit(insertKey(sql, selectionRef.current, keyText)),
    hideKeyRow: () => setIsEditing(false),
    stopEditing,
  };
}
