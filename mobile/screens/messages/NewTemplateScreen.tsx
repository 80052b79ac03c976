import TemplateForm from '@/components/messages/TemplateForm'

const NewTemplateScreen = () => <TemplateForm />

export default NewTemplateScreen
