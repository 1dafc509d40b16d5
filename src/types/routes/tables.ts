export type TablesStackParams = {
  Schemas: undefined;
  TableBrowser: { schema: string; table: string };
};
