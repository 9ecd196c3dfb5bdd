import { getDraftTitle } from '../../../../functions/domain/drafts/draftTitle.js';
import { renderPlainText } from '../../../../functions/domain/drafts/layOutDocument.js';
import {
  buildPdfFileName,
  renderPrintPage,
} from '../../../../functions/domain/drafts/renderPrintPage.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import Button from '../../../design/Button.js';
import Column from '../../../design/Column.js';
import Row from '../../../design/Row.js';
import { useActionGuard } from '../../../hooks/useActionGuard.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useProfile } from '../../../hooks/useProfile.js';
import { useTextActions } from '../../../hooks/useTextActions.js';
import { strings } from '../../../i18n/strings.js';

const { common } = strings;
const text = strings.drafts.longForm;

function ActionCell(buttonProps) {
  return (
    <Column flex={1}>
      <Button grow isCompact variant="secondary" {...buttonProps} />
    </Column>
  );
}

/** Copies, shares, prints and saves `blocks`. None of these needs a connection. */
export default function DocumentActions({ draft, blocks }) {
  const { printer, sharing } = useServices();
  const { id: profileId, country } = useProfile();
  const { copyText, shareText } = useTextActions();
  const { guardAction } = useActionGuard({ kind: 'publish' });
  const title = blocks.find(({ type }) => type === 'title')?.text ?? getDraftTitle(draft);
  const renderPage = () => renderPrintPage({ blocks, kind: draft.kind, title, country });

  const printing = useAsyncAction(() => printer.printPage(renderPage()));
  const saving = useAsyncAction(async () => {
    const uri = await printer.createPdf(renderPage(), { profileId, name: buildPdfFileName(title) });
    await sharing.shareFile({ uri, mimeType: 'application/pdf' });
  });

  return (
    <Column gap="sm">
      <Row align="stretch">
        <ActionCell
          icon="copy-outline"
          label={common.copy}
          onPress={() => copyText(renderPlainText(blocks))}
        />
        <ActionCell
          icon="share-outline"
          label={common.share}
          onPress={() => guardAction(() => shareText(renderPlainText(blocks)))}
        />
      </Row>
      <Row align="stretch">
        <ActionCell
          icon="print-outline"
          label={text.print}
          isLoading={printing.isRunning}
          onPress={() => guardAction(printing.runAction)}
        />
        <ActionCell
          icon="download-outline"
          label={text.savePdf}
          isLoading={saving.isRunning}
          onPress={() => guardAction(saving.runAction)}
        />
      </Row>
    </Column>
  );
}
