import factory

from lintel.users.models import User

PASSWORD = "correct horse battery"


class UserFactory(factory.django.DjangoModelFactory):
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = "Test User"
    password = factory.django.Password(PASSWORD)

    class Meta:
        model = User
