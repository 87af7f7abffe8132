import type { ReactNode } from 'react';
import { type PreviewSettings, usePreviewSettings } from '../previewSettings';

type SettingName<Value> = {
  [Name in keyof PreviewSettings]: PreviewSettings[Name] extends Value
    ? Name
    : never;
}[keyof PreviewSettings];

interface SettingProps<Value> {
  label: string;
  name: SettingName<Value>;
}

export function SettingCheckbox({
  label,
  name,
}: SettingProps<boolean>): ReactNode {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={usePreviewSettings(settings => settings[name])}
        onChange={({ target }) =>
          usePreviewSettings.setState({ [name]: target.checked })
        }
      />
    </label>
  );
}

export function SettingSelect({
  label,
  name,
  optionLabels,
}: SettingProps<string> & { optionLabels: Record<string, string> }): ReactNode {
  const value = usePreviewSettings(settings => settings[name]);
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) =>
          usePreviewSettings.setState({ [name]: target.value })
        }
      >
        {Object.entries(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
        {!Object.hasOwn(optionLabels, value) && (
          <option value={value}>Typed</option>
        )}
      </select>
    </label>
  );
}

export function SettingText({
  label,
  name,
  rowCount,
}: SettingProps<string> & { rowCount: number }): ReactNode {
  return (
    <label>
      {label}
      <textarea
        aria-label={label}
        rows={rowCount}
        value={usePreviewSettings(settings => settings[name])}
        onChange={({ target }) =>
          usePreviewSettings.setState({ [name]: target.value })
        }
      />
    </label>
  );
}
