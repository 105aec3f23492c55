//! A minimal SMTP server on loopback. It refuses recipients whose name is `unknown`, and sends a
//! reply without a status to those whose name is `malformed`.

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};

use super::WAIT_TIMEOUT;

pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

pub struct SmtpListener {
    pub url: String,
    inbox: UnboundedReceiver<ReceivedMail>,
}

impl SmtpListener {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, inbox) = unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone()));
            }
        });
        Self { url, inbox }
    }

    pub async fn receive_mail(&mut self) -> ReceivedMail {
        tokio::time::timeout(WAIT_TIMEOUT, self.inbox.recv())
            .await
            .unwrap()
            .unwrap()
    }
}

async fn serve_connection(
    stream: TcpStream,
    inbox: UnboundedSender<ReceivedMail>,
) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipient = String::new();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(line) = lines.next_line().await? {
        let mut reply = "250 OK\r\n".to_owned();
        if let Some(address) = line.strip_prefix("RCPT TO:") {
            recipient = address.trim_matches(['<', '>']).to_owned();
            if recipient.starts_with("unknown@") {
                reply = format!("550 no mailbox {recipient}\r\n");
            } else if recipient.starts_with("malformed@") {
                reply = format!("no mailbox {recipient}\r\n");
            }
        } else if line == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut data = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                data += &(line + "\r\n");
            }
            let message = mail_parser::MessageParser::default().parse(&data).unwrap();
            let mail = ReceivedMail {
                recipient: recipient.clone(),
                subject: message.subject().unwrap().to_owned(),
                body: message.body_text(0).unwrap().into_owned(),
            };
            inbox.send(mail).unwrap();
        }
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
