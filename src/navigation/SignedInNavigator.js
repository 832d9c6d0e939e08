import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { RouteName } from '../config/routeNames';
import SessionRenewalScreen from '../screens/auth/SessionRenewalScreen';
import NewTaskScreen from '../screens/manager/NewTaskScreen';
import TeamScreen from '../screens/manager/TeamScreen';
import AssetScreen from '../screens/technician/asset/AssetScreen';
import MediaViewerScreen from '../screens/technician/media/MediaViewerScreen';
import PhotoCaptureScreen from '../screens/technician/media/PhotoCaptureScreen';
import SignatureScreen from '../screens/technician/media/SignatureScreen';
import AddPartScreen from '../screens/technician/parts/AddPartScreen';
import InventoryScreen from '../screens/technician/parts/InventoryScreen';
import PartScreen from '../screens/technician/parts/PartScreen';
import NewProblemReportScreen from '../screens/technician/reports/NewProblemReportScreen';
import ProblemReportScreen from '../screens/technician/reports/ProblemReportScreen';
import ProblemReportsScreen from '../screens/technician/reports/ProblemReportsScreen';
import SettingsScreen from '../screens/technician/settings/SettingsScreen';
import ReceiptsScreen from '../screens/technician/summary/ReceiptsScreen';
import UploadResultsScreen from '../screens/technician/summary/UploadResultsScreen';
import ConflictReviewScreen from '../screens/technician/sync/ConflictReviewScreen';
import SyncStatusScreen from '../screens/technician/sync/SyncStatusScreen';
import TaskNoticeHost from '../screens/technician/sync/TaskNoticeHost';
import TaskDetailScreen from '../screens/technician/taskDetail/TaskDetailScreen';
import DurationQuestionSheet from '../screens/technician/time/DurationQuestionSheet';
import WorkOrderScreen from '../screens/technician/workOrder/WorkOrderScreen';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();

const SignedInNavigator = () => {
    const isMotionReduced = useReducedMotion();
    const screenOptions = { headerShown: false, animation: isMotionReduced ? 'fade' : 'default' };
    // Not a modal presentation: on iOS that would cover the app lock, sheets and toasts.
    const formScreenOptions = {
        animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
        gestureEnabled: false,
    };

    return (
        <TaskNoticeHost>
            <Stack.Navigator screenOptions={screenOptions}>
                <Stack.Screen name={RouteName.MAIN_TABS} component={MainTabs} />
                <Stack.Screen name={RouteName.TASK_DETAIL} component={TaskDetailScreen} />
                <Stack.Screen name={RouteName.ASSET} component={AssetScreen} />
                <Stack.Screen name={RouteName.WORK_ORDER} component={WorkOrderScreen} />
                <Stack.Screen name={RouteName.PART} component={PartScreen} />
                <Stack.Screen name={RouteName.INVENTORY} component={InventoryScreen} />
                <Stack.Screen name={RouteName.RECEIPTS} component={ReceiptsScreen} />
                <Stack.Screen name={RouteName.SYNC_STATUS} component={SyncStatusScreen} />
                <Stack.Screen name={RouteName.CONFLICT_REVIEW} component={ConflictReviewScreen} />
                <Stack.Screen name={RouteName.SETTINGS} component={SettingsScreen} />
                <Stack.Screen name={RouteName.PROBLEM_REPORTS} component={ProblemReportsScreen} />
                <Stack.Screen name={RouteName.PROBLEM_REPORT} component={ProblemReportScreen} />
                <Stack.Screen name={RouteName.TEAM} component={TeamScreen} />
                <Stack.Group screenOptions={formScreenOptions}>
                    <Stack.Screen name={RouteName.ADD_PART} component={AddPartScreen} />
                    <Stack.Screen name={RouteName.PHOTO_CAPTURE} component={PhotoCaptureScreen} />
                    <Stack.Screen name={RouteName.MEDIA_VIEWER} component={MediaViewerScreen} />
                    <Stack.Screen name={RouteName.SIGNATURE} component={SignatureScreen} />
                    <Stack.Screen name={RouteName.UPLOAD_RESULTS} component={UploadResultsScreen} />
                    <Stack.Screen
                        name={RouteName.NEW_PROBLEM_REPORT}
                        component={NewProblemReportScreen}
                    />
                    <Stack.Screen name={RouteName.NEW_TASK} component={NewTaskScreen} />
                    <Stack.Screen
                        name={RouteName.SESSION_RENEWAL}
                        component={SessionRenewalScreen}
                    />
                </Stack.Group>
            </Stack.Navigator>
            <DurationQuestionSheet />
        </TaskNoticeHost>
    );
};

export default SignedInNavigator;
