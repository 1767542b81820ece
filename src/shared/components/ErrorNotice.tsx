import type { ReactNode } from 'react';
import { Notice } from './Notice';

/** Why an action failed. Renders nothing when `message` is undefined. */
export function ErrorNotice({ message }: { message: string | undefined }): ReactNode {
  return message ? <Notice tone="danger" icon="alert-circle" text={message} /> : null;
}
