"""The read-only web page for a scanned robot card."""

from fastapi import APIRouter


def create_card_page_router() -> APIRouter:
    return APIRouter()
