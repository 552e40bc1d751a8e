import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { sync } from '@/src/services/device'
import { announceTriggers, checkAlerts } from './alerts'

const TASK = 'check-alerts'
// The least that either system allows. Both wait longer when it suits them.
const INTERVAL_MINUTES = 15

// The sync brings the alerts that other devices have set, ended or triggered since the app was last open.
async function catchUp() {
  await sync()
  await announceTriggers()
  await checkAlerts()
}

defineTask(TASK, () =>
  catchUp().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
)

export const setBackgroundCheck = (wanted) =>
  wanted ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK)
