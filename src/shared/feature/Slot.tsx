import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import type { Feature, SlotProps } from './feature';

export const FeaturesContext = createContext<Feature[]>([]);

export function useFeatures(): Feature[] {
  return useContext(FeaturesContext);
}

/** Renders the components that features register for `name`. */
export function Slot<Name extends keyof SlotProps>({
  name,
  ...props
}: { name: Name } & SlotProps[Name]): ReactNode {
  const components = useFeatures().flatMap(
    feature => (feature.slots?.[name] ?? []) as ComponentType<object>[],
  );
  return components.map((Component, index) => <Component key={index} {...props} />);
}
