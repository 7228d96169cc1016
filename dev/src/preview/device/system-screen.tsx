import { SPACE } from '@ekraah/core/tokens';
import { createRoot } from 'react-dom/client';
import { Text, View } from 'react-native';
import { dialogTextStyles, SystemDialog } from '../../app-stand-ins/SystemDialog';

/** Shows what the app passed to a screen of the operating system. Resolves when it is closed. */
export async function showSystemScreen(
  title: string,
  fields: Record<string, string>,
): Promise<void> {
  // The dialog is a portal into the document's body, so its root needs no attached element.
  const root = createRoot(document.createElement('div'));
  await new Promise<void>((resolve) => {
    root.render(
      <SystemDialog title={title} subtitle="A phone opens its own screen here." onClose={resolve}>
        {Object.entries(fields).map(([label, value]) => (
          <View key={label} style={{ gap: SPACE.xxs, padding: SPACE.sm }}>
            <Text style={dialogTextStyles.caption}>{label}</Text>
            <Text selectable style={dialogTextStyles.body}>
              {value}
            </Text>
          </View>
        ))}
      </SystemDialog>,
    );
  });
  root.unmount();
}
