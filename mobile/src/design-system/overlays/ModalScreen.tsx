import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../layout/Header';
import { Page, type PageContentProps } from '../layout/Page';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';

/** A full screen that returns a value to its opener, which a route cannot do with a callback. */
export function ModalScreen({
  isOpen,
  title,
  onClose,
  ...content
}: ModalLayerProps & PageContentProps) {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer isOpen={isOpen} title={title} onClose={onClose}>
      <Page
        header={<Header title={title} onBack={onClose} />}
        bottomInset={insets.bottom}
        {...content}
      />
    </ModalLayer>
  );
}
