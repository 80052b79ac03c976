from lintel.outbox.models import FailureReason


class DeliveryError(Exception):
    def __init__(self, reason: FailureReason) -> None:
        super().__init__(reason.value)
        self.reason = reason
