//! Removes clusters that a producer draws for appearance and that are not part of the text.

use super::{cluster::Cluster, glyphs::UNMAPPED_TEXT};

const MAX_OVERPRINT_OFFSET_EM: f64 = 0.1;
const MIN_LEADER_LENGTH: usize = 6;
const MAX_LEADER_GLYPH_WIDTH_EM: f64 = 0.4;
const WIDTH_TOLERANCE_EM: f64 = 0.001;

pub fn remove_artifacts(clusters: Vec<Cluster>) -> Vec<Cluster> {
    let mut clusters = remove_overprinted_copies(remove_repeated_dot_letters(clusters));
    remove_spaces_inside_ligatures(&mut clusters);
    replace_tab_leaders(&mut clusters);
    clusters
}

/// Typst maps the dot glyphs of a Nastaliq letter to that letter, and draws them before its body.
fn remove_repeated_dot_letters(clusters: Vec<Cluster>) -> Vec<Cluster> {
    let mut kept_clusters: Vec<Cluster> = Vec::with_capacity(clusters.len());
    for cluster in clusters {
        let is_own_dot = |dot: &mut Cluster| dot.is_mark() && dot.text == cluster.text;
        while kept_clusters.pop_if(is_own_dot).is_some() {}
        kept_clusters.push(cluster);
    }
    kept_clusters
}

/// Synthetic bold, shadows and fill-and-stroke text draw each glyph more than once.
fn remove_overprinted_copies(clusters: Vec<Cluster>) -> Vec<Cluster> {
    let mut indices_by_left: Vec<usize> = (0..clusters.len()).collect();
    indices_by_left.sort_by(|&a, &b| clusters[a].left.total_cmp(&clusters[b].left));

    let mut is_copy = vec![false; clusters.len()];
    for (rank, &index) in indices_by_left.iter().enumerate() {
        let cluster = &clusters[index];
        let max_offset = (MAX_OVERPRINT_OFFSET_EM * cluster.font_size).min(cluster.width() / 2.0);
        for &other_index in &indices_by_left[rank + 1..] {
            let other = &clusters[other_index];
            if other.left - cluster.left > max_offset {
                break;
            }
            if (other.baseline - cluster.baseline).abs() <= max_offset && other.text == cluster.text
            {
                is_copy[index.max(other_index)] = true;
            }
        }
    }
    clusters
        .into_iter()
        .zip(is_copy)
        .filter_map(|(cluster, is_copy)| (!is_copy).then_some(cluster))
        .collect()
}

/// InDesign draws a space within the advance of a ligature such as `fi`.
fn remove_spaces_inside_ligatures(clusters: &mut Vec<Cluster>) {
    clusters.dedup_by(|cluster, previous| {
        cluster.is_space()
            && !previous.has_urdu()
            && (previous.left..previous.right).contains(&cluster.left.midpoint(cluster.right))
    });
}

/// InDesign leaves the dots of a tab leader unmapped. Unlike the letters of an unmapped font,
/// they all have one narrow width.
fn replace_tab_leaders(clusters: &mut [Cluster]) {
    let repetitions = clusters.chunk_by_mut(|a, b| {
        a.text == b.text && a.to_ems(a.width() - b.width()).abs() < WIDTH_TOLERANCE_EM
    });
    for repetition in repetitions {
        let dot = &repetition[0];
        if repetition.len() >= MIN_LEADER_LENGTH
            && dot.text == UNMAPPED_TEXT
            && dot.to_ems(dot.width()) < MAX_LEADER_GLYPH_WIDTH_EM
        {
            for dot in repetition {
                dot.text = " ".to_owned();
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use super::{super::cluster::test_support::*, *};

    fn read_cleaned_text(clusters: Vec<Cluster>) -> String {
        remove_artifacts(clusters)
            .into_iter()
            .map(|cluster| cluster.text)
            .collect()
    }

    #[test]
    fn removes_offset_copy_of_word() {
        let clusters = [
            lay_out_text("bold", 0.0, 0.0),
            lay_out_text("bold", 0.3, -0.3),
        ]
        .concat();

        assert_eq!(read_cleaned_text(clusters), "bold");
    }

    #[test]
    fn keeps_doubled_letters() {
        assert_eq!(
            read_cleaned_text(lay_out_text("balloon", 0.0, 0.0)),
            "balloon"
        );
    }

    #[test]
    fn keeps_same_word_on_next_line() {
        let clusters = [lay_out_text("no", 0.0, 12.0), lay_out_text("no", 0.0, 0.0)].concat();

        assert_eq!(read_cleaned_text(clusters), "nono");
    }

    #[test]
    fn removes_dot_glyph_that_repeats_its_letter() {
        let clusters = vec![build_mark("ب", 2.0, -4.0), build_cluster("ب", 0.0, 0.0)];

        assert_eq!(read_cleaned_text(clusters), "ب");
    }

    #[test]
    fn removes_space_inside_ligature() {
        let clusters = vec![
            build_cluster("fi", 0.0, 0.0),
            build_cluster(" ", 1.0, 0.0),
            build_cluster("t", 5.0, 0.0),
        ];

        assert_eq!(read_cleaned_text(clusters), "fit");
    }

    #[test]
    fn replaces_unmapped_tab_leader_with_spaces() {
        let leader = lay_out_text(&UNMAPPED_TEXT.repeat(8), 0.0, 0.0)
            .into_iter()
            .map(|dot| Cluster {
                right: dot.left + 2.5,
                ..dot
            })
            .collect();

        assert_eq!(read_cleaned_text(leader), " ".repeat(8));
    }

    #[test]
    fn keeps_unmapped_glyphs_of_letter_width() {
        let unmapped_word = UNMAPPED_TEXT.repeat(8);

        assert_eq!(
            read_cleaned_text(lay_out_text(&unmapped_word, 0.0, 0.0)),
            unmapped_word
        );
    }
}
