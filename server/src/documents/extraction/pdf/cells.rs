//! Splits a line into table cells and restores the spaces that the producer did not draw.

use super::cluster::Cluster;

const MIN_CELL_GAP_EM: f64 = 0.6;
/// The first letter of a Nastaliq word is raised and can overhang its own advance.
const MIN_CELL_GAP_AFTER_RAISED_LETTER_EM: f64 = 1.1;
/// Justification widens the gap beside a space glyph.
const MIN_CELL_GAP_BESIDE_SPACE_EM: f64 = 2.0;
const MIN_RAISED_LETTER_HEIGHT_EM: f64 = 0.1;
const MIN_WORD_GAP_EM: f64 = 0.12;
const MIN_URDU_WORD_GAP_EM: f64 = 0.06;
/// A line with fewer gaps is too short to tell letter spacing from word spacing.
const MIN_LETTER_SPACING_SAMPLE_COUNT: usize = 4;

/// The texts of a cell's clusters and inferred spaces, from left to right.
pub type Cell<'a> = Vec<&'a str>;

/// How a page separates Urdu words.
#[derive(Clone, Copy, PartialEq)]
pub enum WordSeparation {
    SpaceGlyphs,
    GapsOnly,
}

/// Splits `line`, whose clusters are in left-to-right order, into cells in the same order.
pub fn split_cells(line: &[Cluster], word_separation: WordSeparation) -> Vec<Cell<'_>> {
    let gaps = measure_gaps(line);
    let spacing = LineSpacing {
        word_separation,
        letter_spacing_em: calculate_letter_spacing(&gaps),
        lowest_baseline: line
            .iter()
            .filter(|cluster| !cluster.is_mark())
            .map(|cluster| cluster.baseline)
            .fold(f64::INFINITY, f64::min),
    };

    let mut cells = Vec::new();
    let mut cell = Cell::new();
    for (cluster, gap) in line.iter().zip(&gaps) {
        match gap {
            Some(gap) if spacing.separates_cells(gap) => cells.push(std::mem::take(&mut cell)),
            Some(gap) if spacing.separates_words(gap) => cell.push(" "),
            _ => {}
        }
        cell.push(&cluster.text);
    }
    cells.push(cell);
    cells
}

struct Gap<'a> {
    left_cluster: &'a Cluster,
    right_cluster: &'a Cluster,
    width_em: f64,
}

impl Gap<'_> {
    fn is_beside_space(&self) -> bool {
        self.left_cluster.is_space() || self.right_cluster.is_space()
    }
}

/// Returns the gap on the left of each cluster, or `None` for the first cluster and for marks.
fn measure_gaps(line: &[Cluster]) -> Vec<Option<Gap<'_>>> {
    let mut previous: Option<&Cluster> = None;
    let mut occupied_right = f64::NEG_INFINITY;
    let mut gaps = Vec::with_capacity(line.len());
    for cluster in line {
        if cluster.is_mark() {
            gaps.push(None);
            continue;
        }
        gaps.push(previous.map(|left_cluster| Gap {
            left_cluster,
            right_cluster: cluster,
            width_em: (cluster.left - occupied_right)
                / cluster.font_size.max(left_cluster.font_size),
        }));
        previous = Some(cluster);
        occupied_right = occupied_right.max(cluster.right);
    }
    gaps
}

/// Returns the median gap after single characters, which is positive in letter-spaced text.
fn calculate_letter_spacing(gaps: &[Option<Gap>]) -> f64 {
    let mut widths: Vec<f64> = gaps
        .iter()
        .flatten()
        .filter(|gap| gap.width_em < MIN_CELL_GAP_EM && gap.left_cluster.text.chars().count() == 1)
        .map(|gap| gap.width_em)
        .collect();
    if widths.len() < MIN_LETTER_SPACING_SAMPLE_COUNT {
        return 0.0;
    }
    let median_index = (widths.len() - 1) / 2;
    let (_, median_width, _) = widths.select_nth_unstable_by(median_index, f64::total_cmp);
    median_width.max(0.0)
}

struct LineSpacing {
    word_separation: WordSeparation,
    letter_spacing_em: f64,
    lowest_baseline: f64,
}

impl LineSpacing {
    fn separates_cells(&self, gap: &Gap) -> bool {
        let letter = gap.left_cluster;
        let is_raised =
            letter.to_ems(letter.baseline - self.lowest_baseline) > MIN_RAISED_LETTER_HEIGHT_EM;
        let min_width_em = if gap.is_beside_space() {
            MIN_CELL_GAP_BESIDE_SPACE_EM
        } else if is_raised && letter.has_urdu() {
            MIN_CELL_GAP_AFTER_RAISED_LETTER_EM
        } else {
            MIN_CELL_GAP_EM
        };
        gap.width_em > min_width_em
    }

    fn separates_words(&self, gap: &Gap) -> bool {
        if gap.is_beside_space() {
            false
        } else if gap.left_cluster.has_urdu() && gap.right_cluster.has_urdu() {
            self.word_separation == WordSeparation::GapsOnly && gap.width_em > MIN_URDU_WORD_GAP_EM
        } else {
            gap.width_em > MIN_WORD_GAP_EM + self.letter_spacing_em
        }
    }
}

#[cfg(test)]
mod tests {
    use super::{super::cluster::test_support::*, *};

    fn read_cells(line: &[Cluster], word_separation: WordSeparation) -> Vec<String> {
        split_cells(line, word_separation)
            .iter()
            .map(|cell| cell.concat())
            .collect()
    }

    #[test]
    fn starts_cell_at_wide_gap() {
        let line = [
            lay_out_text("Item", 0.0, 0.0),
            lay_out_text("Price", 30.0, 0.0),
        ]
        .concat();

        assert_eq!(
            read_cells(&line, WordSeparation::SpaceGlyphs),
            ["Item", "Price"]
        );
    }

    #[test]
    fn keeps_justified_words_in_one_cell() {
        let line = [
            lay_out_text("two ", 0.0, 0.0),
            lay_out_text("words", 30.0, 0.0),
        ]
        .concat();

        assert_eq!(
            read_cells(&line, WordSeparation::SpaceGlyphs),
            ["two words"]
        );
    }

    #[test]
    fn keeps_gap_after_raised_urdu_letter_in_one_cell() {
        let line = [
            build_cluster("ا", 0.0, 0.0),
            build_cluster("ک", 5.0, 6.0),
            build_cluster("ر", 18.0, 0.0),
        ];

        assert_eq!(read_cells(&line, WordSeparation::SpaceGlyphs).len(), 1);
    }

    #[test]
    fn inserts_space_at_word_gap() {
        let line = [
            lay_out_text("two", 0.0, 0.0),
            lay_out_text("words", 18.0, 0.0),
        ]
        .concat();

        assert_eq!(read_cells(&line, WordSeparation::GapsOnly), ["two words"]);
    }

    #[test]
    fn inserts_no_space_in_letter_spaced_word() {
        let line: Vec<_> = lay_out_text("NOTICE", 0.0, 0.0)
            .into_iter()
            .map(|letter| Cluster {
                right: letter.right - 2.0,
                ..letter
            })
            .collect();

        assert_eq!(read_cells(&line, WordSeparation::GapsOnly), ["NOTICE"]);
    }

    #[test]
    fn ignores_gap_between_urdu_letters_on_page_with_space_glyphs() {
        let line = [build_cluster("و", 0.0, 0.0), build_cluster("د", 8.0, 0.0)];

        assert_eq!(
            read_cells(&line, WordSeparation::SpaceGlyphs),
            [reverse_text("دو")]
        );
    }

    #[test]
    fn inserts_space_between_urdu_letters_on_page_without_space_glyphs() {
        let line = [build_cluster("و", 0.0, 0.0), build_cluster("د", 6.0, 0.0)];

        assert_eq!(
            read_cells(&line, WordSeparation::GapsOnly),
            [reverse_text("د و")]
        );
    }
}
