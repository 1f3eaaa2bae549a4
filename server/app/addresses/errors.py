class AddressError(ValueError):
    """An address cannot be stored as given."""


class OutsideRegionError(AddressError):
    """The coordinates are too far from the stated region, or from every region."""


class IncompleteAddressError(AddressError):
    """The address identifies no building, lot or road."""
