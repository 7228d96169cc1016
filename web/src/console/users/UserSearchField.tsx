import { MAX_USER_QUERY_LENGTH } from '@ekraah/core/api/review-users';
import { searchOutline } from 'ionicons/icons';
import type { KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components';
import { useShortcut } from '../components';

const SHORTCUT = 'F';

export function UserSearchField({ onSearch }: { onSearch: (text: string) => void }) {
  const { t } = useTranslation('console');
  const labelRef = useShortcut<HTMLLabelElement>(SHORTCUT);

  function searchOnEnter({ key, currentTarget, nativeEvent }: KeyboardEvent<HTMLInputElement>) {
    if (key !== 'Enter' || nativeEvent.isComposing) return;
    onSearch(currentTarget.value.trim());
    // Shortcuts do not work while a field has the focus.
    currentTarget.blur();
  }

  return (
    <label ref={labelRef} className="user-search">
      <Icon icon={searchOutline} />
      <input
        type="search"
        enterKeyHint="search"
        maxLength={MAX_USER_QUERY_LENGTH}
        aria-label={t('users.search')}
        aria-keyshortcuts={SHORTCUT}
        placeholder={t('users.search')}
        onKeyDown={searchOnEnter}
        onChange={({ target }) => {
          if (target.value === '') onSearch('');
        }}
      />
      <kbd aria-hidden>{SHORTCUT}</kbd>
      <kbd aria-hidden>↵</kbd>
    </label>
  );
}
