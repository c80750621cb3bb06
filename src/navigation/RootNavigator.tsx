import { NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { LoadFailedView } from '../components/recovery/LoadFailedView';
import { OverlayHost } from '../components/ui/OverlayHost';
import { useNotebook } from '../hooks/useAppContext';
import { AboutScreen } from '../screens/AboutScreen';
import { AddFromUrlScreen } from '../screens/AddFromUrlScreen';
import { ApiKeyScreen } from '../screens/ApiKeyScreen';
import { ChecklistScreen } from '../screens/ChecklistScreen';
import { DetailScreen } from '../screens/DetailScreen';
import { EditScreen } from '../screens/EditScreen';
import { FlagsScreen } from '../screens/FlagsScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LoanScreen } from '../screens/LoanScreen';
import { MonthlyCostScreen } from '../screens/MonthlyCostScreen';
import { NoteScreen } from '../screens/NoteScreen';
import { PhotosScreen } from '../screens/PhotosScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { SalesScreen } from '../screens/SalesScreen';
import { ScoreDetailsScreen } from '../screens/ScoreDetailsScreen';
import type { RootStackParamList } from '../types/navigation.types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ theme }: { theme: Theme }): ReactElement {
  const hasLoadFailed = useNotebook((state) => state.loadStatus === 'failed');
  const isMotionReduced = useReducedMotion();
  if (hasLoadFailed) return <LoadFailedView />;

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {/* Inside the container, so that sheets and dialogs can navigate. */}
      <OverlayHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddFromUrl" component={AddFromUrlScreen} />
          <Stack.Screen name="Edit" component={EditScreen} />
          <Stack.Screen name="Detail" component={DetailScreen} />
          <Stack.Screen name="ScoreDetails" component={ScoreDetailsScreen} />
          <Stack.Screen name="Sales" component={SalesScreen} />
          <Stack.Screen name="MonthlyCost" component={MonthlyCostScreen} />
          <Stack.Screen name="Flags" component={FlagsScreen} />
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="Note" component={NoteScreen} />
          <Stack.Screen name="Photos" component={PhotosScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="Loan" component={LoanScreen} />
          <Stack.Screen name="ApiKey" component={ApiKeyScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
