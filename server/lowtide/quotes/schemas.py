import datetime

from lowtide.schemas import ApiModel


class Quote(ApiModel):
    date: datetime.date
    text: str
    author: str | None
