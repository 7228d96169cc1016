import type { Chat } from '@ekraah/core/api/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Note, PersonRow, Pill, Sheet } from '../../../design-system';

export function MembersButton({ chat }: { chat: Chat }) {
  const { t } = useTranslation('chat');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="people-outline" label={t('members')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('members')} onClose={() => setIsOpen(false)}>
        <Card gap="lg">
          {chat.members.map((member) => (
            <PersonRow
              key={member.id}
              person={member}
              trailing={member.id === chat.driverId && <Pill label={t('driver')} />}
            />
          ))}
        </Card>
        <Note icon="lock-closed-outline" message={t('privacy')} />
      </Sheet>
    </>
  );
}
