import { useEffect } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { watchAssistantResults } from '../../stores/drafts/watchAssistantResults.js';

export default function AssistantResultObserver() {
  const workspace = useWorkspace();
  useEffect(() => watchAssistantResults(workspace), [workspace]);
  return null;
}
