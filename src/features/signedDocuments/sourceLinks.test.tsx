import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createDocumentFields } from '../../../test/signedDocuments';
import { createRiskAssessmentFields } from '../../../test/webDocuments';

const CHANGE_WARNING = 'Changed on the web since this copy';

/** Opens a log whose assessment has a higher `version` than the one that was copied. */
async function openLog({ isContentChanged }) {
  await renderApp({
    role: 'admin',
    prepare({ api }) {
      const assessment = createRiskAssessmentFields();
      const { id, title, version } = api.saveRecord('webDocument', assessment);
      const log = createDocumentFields();
      api.saveRecord('signedDocument', {
        ...log,
        copy: { ...log.copy, sources: [{ id, title, version }] },
      });
      api.saveRecord('webDocument', {
        ...assessment,
        contentVersion: isContentChanged ? null : version,
      });
    },
  });
  await pressButton(/TBM and records/);
  await pressButton(/Rebar work/);
}

it('marks a source whose content changed after the copy', async () => {
  await openLog({ isContentChanged: true });

  expect(screen.getByText(CHANGE_WARNING)).toBeOnTheScreen();
});

it('does not mark a source that was delivered again unchanged', async () => {
  await openLog({ isContentChanged: false });

  expect(screen.getByText(/Rebar assessment/)).toBeOnTheScreen();
  expect(screen.queryByText(CHANGE_WARNING)).toBeNull();
});
