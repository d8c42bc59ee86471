"""The error body that every route shares."""

from queueside.api_model import ApiModel


class ErrorBody(ApiModel):
    """`code` is stable and meant for programs. `message` is meant for developers."""

    code: str
    message: str
