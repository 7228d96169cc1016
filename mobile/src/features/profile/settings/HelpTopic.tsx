import { SPACE } from '@ekraah/core/tokens';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../design-system';

export function HelpTopic({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="md" paddingY="lg">
          <Text flex variant="strong">
            {question}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={17} color="muted" />
        </Row>
      </Touchable>
      {isExpanded && (
        <Text color="muted" style={{ marginBottom: SPACE.lg }}>
          {answer}
        </Text>
      )}
    </View>
  );
}
