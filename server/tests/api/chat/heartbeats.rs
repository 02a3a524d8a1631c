use sqlx::PgPool;

use super::{ReplyEvents, start_test_chat};
use crate::{provider_mock::DEFAULT_REPLY, support::*};

async fn wait_for_saved_text(server: &TestServer, reply: &ReplyEvents) -> String {
    let statement = "SELECT text FROM messages WHERE id = $1::uuid AND text <> ''";
    wait_until("a heartbeat has saved the text", async || {
        let query = sqlx::query_scalar(statement).bind(reply.get_reply_id());
        query.fetch_optional(&server.pool).await.unwrap()
    })
    .await
}

#[sqlx::test]
async fn saves_own_text_of_each_simultaneous_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let texts = ["پہلا جواب 😀", "\"Second\" \\u0000\n"];
    let mut replies = Vec::new();

    for text in texts {
        server.enqueue_paused_reply(text, "never sent");
        let mut stream = chat.start_reply("Question").await;
        stream.read_until("delta").await;
        replies.push(stream.disconnect());
    }

    assert_eq!(wait_for_saved_text(&server, &replies[0]).await, texts[0]);
    assert_eq!(wait_for_saved_text(&server, &replies[1]).await, texts[1]);
}

#[sqlx::test]
async fn neither_waits_for_nor_aborts_locked_reply(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (locked_stream, gate) = chat.start_paused_reply(&server).await;
    let lock = server.lock_rows("SELECT FROM messages FOR UPDATE").await;
    let (other_stream, _other_gate) = chat.start_paused_reply(&server).await;

    wait_for_saved_text(&server, &other_stream.events).await;
    lock.commit().await.unwrap();
    gate.open();

    let locked_reply = locked_stream.read_to_end().await;
    locked_reply.assert_end("done", "First second", 48);
}

#[sqlx::test]
async fn does_not_abort_reply_whose_charge_is_uncommitted(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (running_stream, _gate) = chat.start_paused_reply(&server).await;
    let lock = server.lock_rows("SELECT FROM balances FOR UPDATE").await;

    let unlock_after_heartbeat = async {
        server.wait_for_blocked_statements(1).await;
        server
            .execute_sql("UPDATE messages SET text = '' WHERE status = 'streaming'")
            .await;
        wait_for_saved_text(&server, &running_stream.events).await;
        lock.commit().await.unwrap();
    };
    let (reply, ()) = tokio::join!(chat.send_message("Question"), unlock_after_heartbeat);

    reply.assert_end("done", DEFAULT_REPLY, 48);
}

#[sqlx::test]
async fn continues_after_statement_that_never_returns(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let lock = server.lock_rows("SELECT pg_advisory_xact_lock(1)").await;
    server
        .execute_sql(
            "ALTER TABLE messages
             ADD CHECK (text <> 'Stalled' OR pg_advisory_xact_lock(1) IS NOT NULL)",
        )
        .await;
    server.enqueue_paused_reply("Stalled", "never sent");
    chat.start_reply("Question").await;
    server.wait_for_blocked_statements(1).await;

    let (stream, _gate) = chat.start_paused_reply(&server).await;

    assert_eq!(wait_for_saved_text(&server, &stream.events).await, "First ");
    lock.commit().await.unwrap();
}

#[sqlx::test]
async fn continues_during_shutdown(pool: PgPool) {
    let (server, chat) = start_test_chat(pool).await;
    let (stream, _gate) = chat.start_paused_reply(&server).await;

    server.state.shutdown.cancel();
    server
        .execute_sql("UPDATE messages SET is_stop_requested = true")
        .await;

    stream
        .read_to_end()
        .await
        .assert_end("stopped", "First ", 49);
}
