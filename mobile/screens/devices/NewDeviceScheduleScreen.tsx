import DeviceScheduleForm from '@/components/devices/DeviceScheduleForm'
import type { RouteProps } from '@/navigation/types'

const NewDeviceScheduleScreen = ({ route }: RouteProps<'NewDeviceSchedule'>) => (
  <DeviceScheduleForm deviceId={route.params?.device} propertyId={route.params?.property} />
)

export default NewDeviceScheduleScreen
