//! Detection, normalization and segmentation of Urdu and English text.
