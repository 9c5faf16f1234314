import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { AiRequestError } from '@/services/ai/aiErrors';
import { getUserMessage } from '@/utils/errors';
import { joinParagraphs } from '@/utils/text';

export function AiErrorBanner({ title, error }: { title: string; error: unknown }): ReactNode {
  const serverMessage = error instanceof AiRequestError ? error.serverMessage : null;
  const message = joinParagraphs([
    getUserMessage(error),
    serverMessage && `The server said: ${serverMessage}`,
  ]);
  return <Banner tone="danger" icon="alert-circle-outline" title={title} message={message} />;
}
