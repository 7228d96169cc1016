import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';
import { ShortcutButton } from './ShortcutButton';

interface QueueStepperProps {
  paths: string[];
  onEndReached: () => void;
}

export function QueueStepper({ paths, onEndReached }: QueueStepperProps) {
  const { t } = useTranslation('console');
  const navigate = useNavigate();
  const index = paths.indexOf(useLocation().pathname);
  // A decided item leaves the queue while it is still shown. The next one takes its index.
  const [lastIndex, setLastIndex] = useState(0);
  if (index >= 0 && index !== lastIndex) setLastIndex(index);

  const previousPath = paths[lastIndex - 1];
  const nextPath = index >= 0 ? paths[index + 1] : (paths[lastIndex] ?? paths[0]);

  function openPath(path: string | undefined) {
    if (path) void navigate(path);
    if (path === paths.at(-1)) onEndReached();
  }

  return (
    <footer>
      <ShortcutButton
        shortcut="K"
        variant="quiet"
        disabled={!previousPath}
        onClick={() => openPath(previousPath)}
      >
        {t('queue.previous')}
      </ShortcutButton>
      <ShortcutButton
        shortcut="J"
        variant="quiet"
        disabled={!nextPath}
        onClick={() => openPath(nextPath)}
      >
        {t('queue.next')}
      </ShortcutButton>
    </footer>
  );
}
