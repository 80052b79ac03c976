import IconButton, { type IconButtonProps } from '@/components/common/IconButton'

const AppBarButton = (props: Omit<IconButtonProps, 'color'>) => <IconButton {...props} color="onAppBar" />

export default AppBarButton
