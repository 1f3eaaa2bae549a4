import gc

from app.core.bulk import defer_garbage_collection


def test_overlapping_blocks_restore_the_collection_thresholds():
    original_thresholds = gc.get_threshold()
    first_block, second_block = defer_garbage_collection(), defer_garbage_collection()

    with first_block:
        second_block.__enter__()
    second_block.__exit__(None, None, None)

    assert gc.get_threshold() == original_thresholds
