/** An action that needs Rowlight Pro. */
export type Feature =
  | 'addConnection'
  | 'switchConnection'
  | 'charts'
  | 'widgets'
  | 'runQuery'
  | 'storagePreview';
