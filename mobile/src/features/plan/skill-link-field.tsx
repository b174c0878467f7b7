import type { CategoryLevel, SkillLevel } from '@cleatbook/domain/skills/levels';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/page/button';
import { Field } from '@/components/form/field';
import { box } from '@/components/form/input';
import { Icon } from '@/components/icon';
import { Panel } from '@/components/overlay/panel';
import { Press } from '@/components/press';
import { RoundButton } from '@/components/page/round-button';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { CategoryCard } from '@/features/skills/category-card';

interface Props {
  levels: readonly CategoryLevel[];
  linked: SkillLevel | undefined;
  onLink(level: SkillLevel): void;
  onUnlink(): void;
}

export function SkillLinkField({ levels, linked, onLink, onUnlink }: Props): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const [expanded, setExpanded] = useState(linked?.skill.category);
  const name = linked?.skill.name ?? 'None';
  const close = (): void => setIsChoosing(false);
  const choose = (): void => {
    Keyboard.dismiss();
    setIsChoosing(true);
  };
  const pick = (level: SkillLevel): void => {
    close();
    onLink(level);
  };
  return (
    <Field label="Linked skill" hint={`Progress follows ${linked ? 'this skill’s stars' : 'the action steps'}.`}>
      <View style={layout.inline}>
        <Press label={`Linked skill: ${name}`} onPress={choose} style={[box.plain, layout.inline, layout.fill]}>
          <Text tone={linked ? 'text' : 'muted'} style={layout.fill}>
            {name}
          </Text>
          <Icon glyph={ChevronDown} tone="muted" />
        </Press>
        {linked && <RoundButton icon={X} label="Clear linked skill" onPress={() => onUnlink()} />}
      </View>
      {isChoosing && (
        <Panel title="Link a Skill" onClose={close}>
          {levels.map((level) => (
            <CategoryCard
              key={level.category}
              level={level}
              isOpen={level.category === expanded}
              onToggle={() => setExpanded(level.category === expanded ? undefined : level.category)}
              onPick={pick}
            />
          ))}
          <Button title="Cancel" onPress={close} />
        </Panel>
      )}
    </Field>
  );
}
