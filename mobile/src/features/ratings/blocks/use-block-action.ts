import type { PublicProfile } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../design-system';
import { showToast } from '../../../services';
import { useBlockUser, useUnblockUser } from '../queries';

/** The props of a button that blocks or unblocks `person`, after asking. */
export function useBlockAction({ id, name }: PublicProfile, isBlocked: boolean) {
  const { t } = useTranslation('ratings');
  const mutations = { block: useBlockUser(), unblock: useUnblockUser() };
  const action = isBlocked ? 'unblock' : 'block';

  async function toggleBlock(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`, { name }),
      confirmLabel: t(`${action}.action`),
      isDestructive: !isBlocked,
    });
    if (!isConfirmed) return;
    await mutations[action].mutateAsync({ params: { userId: id } });
    showToast(t(`${action}.done`, { name }));
  }

  return {
    label: t(`${action}.action`),
    accessibilityLabel: t(`${action}.person`, { name }),
    onPress: toggleBlock,
  };
}
