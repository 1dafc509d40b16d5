import { fireEvent, screen } from '@testing-library/react-native';
import { createSavedQuery } from '../../../src/domain/queries/savedQueries';
import { findButton } from '../../support/findButton';
import { renderApp } from '../../support/renderApp';
import { setUpStandIn } from '../../support/setUpStandIn';
import type { TestProject } from '../../support/standIn';

type RenderOptions = Partial<Parameters<typeof renderApp>[0]> & {
  savedQueries?: Parameters<typeof createSavedQuery>[2][];
};

export const getSqlText = () => screen.getByLabelText('SQL').props.value;

export async function changeText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressButton(label: string): Promise<void> {
  await fireEvent.press(await findButton(label));
}

export async function openQuery(name: string): Promise<void> {
  await fireEvent.press(await screen.findByText(name));
}

export async function runEditorSql(sql: string): Promise<void> {
  await changeText('SQL', sql);
  await pressButton('Run');
}

/** Renders the app on a project with three sessions, at the Queries tab unless `path` says otherwise. */
export function setUpQueryScreens() {
  const standIn = setUpStandIn();
  let project: TestProject;
  beforeAll(async () => {
    project = await standIn.createProject({
      sql: 'create table sessions as select id from generate_series(1, 3) id',
    });
  });

  async function renderQueries({ savedQueries = [], prepare, ...options }: RenderOptions = {}) {
    const app = await renderApp({
      standIn,
      project,
      path: 'queries',
      async prepare(device) {
        savedQueries.forEach(query => createSavedQuery(device.runtime, device.connection.id, query));
        await prepare?.(device);
      },
      ...options,
    });
    return { ...app, project, listQueries: () => app.runtime.stores.savedQueries.listRecords() };
  }

  return {
    standIn,
    renderQueries,
    renderEditor: (options?: RenderOptions) => renderQueries({ path: 'queries/new', ...options }),
    /** The requests that carry the user's SQL, without those of the dashboard. */
    getUserSqlRequests: () => standIn.getSqlRequests().filter(request => request.path.endsWith('/query')),
  };
}
