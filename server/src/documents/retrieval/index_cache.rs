//! Keeps the indexes of recently queried documents in memory. A ready document never changes, so
//! each replica builds its own from the stored pages.

use std::sync::Arc;

use quick_cache::{Weighter, sync::Cache};
use sqlx::PgPool;
use uuid::Uuid;

use super::index::DocumentIndex;
use crate::documents::queries;

/// About ten documents of 200 pages.
const MAX_CACHED_CHUNKS: u64 = 8000;
/// Small enough for the cache to use one shard, so that any index fits.
const ESTIMATED_INDEX_COUNT: usize = 32;

pub struct IndexCache(Cache<Uuid, Arc<DocumentIndex>, ChunkCountWeighter>);

#[derive(Clone)]
struct ChunkCountWeighter;

impl Weighter<Uuid, Arc<DocumentIndex>> for ChunkCountWeighter {
    fn weight(&self, _document_id: &Uuid, index: &Arc<DocumentIndex>) -> u64 {
        // An entry of weight 0 is never evicted.
        index.chunk_count().max(1) as u64
    }
}

impl Default for IndexCache {
    fn default() -> Self {
        Self(Cache::with_weighter(
            ESTIMATED_INDEX_COUNT,
            MAX_CACHED_CHUNKS,
            ChunkCountWeighter,
        ))
    }
}

impl IndexCache {
    /// Returns the index of a ready document. Concurrent callers share one build.
    pub async fn load_index(
        &self,
        pool: &PgPool,
        document_id: Uuid,
    ) -> anyhow::Result<Arc<DocumentIndex>> {
        let build_index = async {
            let pages = queries::list_pages(&mut *pool.acquire().await?, document_id).await?;
            let index = tokio::task::spawn_blocking(|| DocumentIndex::new(pages)).await?;
            Ok(Arc::new(index))
        };
        self.0.get_or_insert_async(&document_id, build_index).await
    }

    pub fn remove_indexes(&self, document_ids: &[Uuid]) {
        for document_id in document_ids {
            self.0.remove(document_id);
        }
    }
}
