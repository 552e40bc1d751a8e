import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { checkAlerts } from './alerts'

const TASK = 'check-alerts'
// The least that either system allows. Both wait longer when it suits them.
const INTERVAL_MINUTES = 15

defineTask(TASK, () =>
  checkAlerts().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
)

export const setBackgroundCheck = (wanted) =>
  wanted ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK)
