import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ListingResult } from './listing.types';

export type TabParamList = {
  Properties: undefined;
  Compare: undefined;
  Settings: undefined;
};

export type EditParams =
  | { mode: 'manual' }
  | { mode: 'import'; listingUrl: string; result: ListingResult }
  | { mode: 'existing'; propertyId: string; initialSection?: 'location' | 'fees' };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddFromUrl: undefined;
  Edit: EditParams;
  Detail: { propertyId: string };
  ScoreDetails: { propertyId: string };
  Sales: { propertyId: string };
  MonthlyCost: { propertyId: string };
  Flags: { propertyId: string };
  Checklist: { propertyId: string };
  Note: { propertyId: string; noteId?: string };
  Photos: { propertyId: string };
  PhotoViewer: { propertyId: string; photoId: string };
  Loan: { propertyId: string } | undefined;
  ApiKey: undefined;
  Import: undefined;
  About: { topic: 'privacy' | 'disclaimer' | 'credits' | 'licences' };
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;
