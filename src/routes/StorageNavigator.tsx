import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BucketsScreen } from '../screens/storage/BucketsScreen';
import { FilePreviewScreen } from '../screens/storage/FilePreviewScreen';
import { FolderScreen } from '../screens/storage/FolderScreen';
import type { StorageStackParams } from '../types/routes/storage';

const Stack = createNativeStackNavigator<StorageStackParams>();

export function StorageNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Buckets" component={BucketsScreen} />
      {/* With an id for each folder, `navigate` opens a new screen and ignores a double tap. */}
      <Stack.Screen name="Folder" component={FolderScreen} getId={({ params }) => `/${params.folderKey}`} />
      <Stack.Screen
        name="FilePreview"
        component={FilePreviewScreen}
        // A swipe back from anywhere on the screen would take the pan of a zoomed image.
        options={{ fullScreenGestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
