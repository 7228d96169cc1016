import type { User } from '@ekraah/core/entities';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { StackParams, TabParams } from './params';

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** What a feature adds to the signed-in app. */
export interface AppFeature {
  screens?: { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };
  tabs?: Partial<Record<keyof TabParams, ComponentType>>;
  /** Stays mounted beside the navigator, for work such as polling or sending a queue. */
  Background?: ComponentType;
  /** A screen that replaces the whole app while `isActive` holds. */
  gate?: { isActive: (user: User) => boolean; Screen: ComponentType };
}
