import { ListGroup } from '../common/ListGroup';
import { DocumentRow } from '../documents/DocumentRow';
import { DocumentUploadRow } from '../documents/DocumentUploadRow';

/** Shows a document above the composer while it uploads and is processed, or why it failed. */
export const AttachedDocument = ({
  upload,
  document,
  cancelUpload,
  retryUpload,
  detachDocument,
}) => {
  if (!upload && !document) {
    return null;
  }
  return (
    <ListGroup>
      {upload ? (
        <DocumentUploadRow
          upload={upload}
          onCancel={cancelUpload}
          onRetry={retryUpload}
        />
      ) : (
        <DocumentRow document={document} onDelete={detachDocument} />
      )}
    </ListGroup>
  );
};
