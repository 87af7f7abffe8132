import type { ReactNode } from 'react';
import { Option, OptionGroup } from '../../components/Option';
import { Section } from '../../components/Section';
import { showWriteErrorToast } from '../../components/toast/showToast';
import { useServices } from '../../context/DependencyContext';
import { useStoreState } from '../../hooks/useStoreState';

const OPTIONS = [
  { appearance: 'system', label: 'System' },
  { appearance: 'light', label: 'Light' },
  { appearance: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactNode {
  const { settings } = useServices();
  const selectedAppearance = useStoreState(
    state => state.preferences.appearance
  );
  return (
    <Section title="Appearance">
      <OptionGroup>
        {OPTIONS.map(({ appearance, label }) => (
          <Option
            key={appearance}
            role="radio"
            label={label}
            isSelected={appearance === selectedAppearance}
            minWidth="31.5%"
            onPress={() =>
              void settings.setAppearance(appearance).catch(showWriteErrorToast)
            }
          />
        ))}
      </OptionGroup>
    </Section>
  );
}
